import {PlannerList} from './List';
import {MealPicker} from './Pick';

export const screens = {
    'Planner/List': () => PlannerList,
    'Planner/Pick': () => MealPicker,
};
