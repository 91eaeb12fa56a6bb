import {RecipesList} from './List';

export const screens = {
    'Recipes/List': () => RecipesList,
};
