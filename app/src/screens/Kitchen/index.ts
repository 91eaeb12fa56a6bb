import {KitchenList} from './List';

export const screens = {
    'Kitchen/List': () => KitchenList,
};
