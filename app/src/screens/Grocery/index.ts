import {LineEdit} from './Edit';
import {GroceryList} from './List';

export const screens = {
    'Grocery/List': () => GroceryList,
    'Grocery/Edit': () => LineEdit,
};
