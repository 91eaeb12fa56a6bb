import {GroceryList} from './List';

export const screens = {
    'Grocery/List': () => GroceryList,
};
