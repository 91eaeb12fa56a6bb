import {PlannerList} from './List';

export const screens = {
    'Planner/List': () => PlannerList,
};
