import {KitchenAdd} from './Add';
import {EntryEdit} from './Edit';
import {KitchenList} from './List';
import {TidyUp} from './TidyUp';

export {start} from './parts/start';

export const screens = {
    'Kitchen/List': () => KitchenList,
    'Kitchen/Edit': () => EntryEdit,
    'Kitchen/Add': () => KitchenAdd,
    'Kitchen/TidyUp': () => TidyUp,
};
