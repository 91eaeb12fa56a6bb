import alcohol from './foods/alcohol.json';
import baby from './foods/baby.json';
import bakery from './foods/bakery.json';
import baking from './foods/baking.json';
import canned from './foods/canned.json';
import condiments from './foods/condiments.json';
import dairy from './foods/dairy.json';
import deli from './foods/deli.json';
import drinks from './foods/drinks.json';
import frozen from './foods/frozen.json';
import grains from './foods/grains.json';
import meat from './foods/meat.json';
import produce from './foods/produce.json';
import seafood from './foods/seafood.json';
import snacks from './foods/snacks.json';
import spices from './foods/spices.json';
import cleaning from './household/cleaning.json';
import clothing from './household/clothing.json';
import cosmetics from './household/cosmetics.json';
import garden from './household/garden.json';
import hardware from './household/hardware.json';
import home from './household/home.json';
import kitchenware from './household/kitchenware.json';
import laundry from './household/laundry.json';
import nursery from './household/nursery.json';
import paper from './household/paper.json';
import pets from './household/pets.json';
import pharmacy from './household/pharmacy.json';
import stationery from './household/stationery.json';
import toiletries from './household/toiletries.json';
import {type Aisle, AISLES, FOOD_AISLES, type ReferenceData, type ReferenceItem} from './schema';

const SHELVES: Record<Aisle, Omit<ReferenceItem, 'aisle' | 'isFood'>[]> = {
    alcohol,
    baby,
    bakery,
    baking,
    canned,
    condiments,
    dairy,
    deli,
    drinks,
    frozen,
    grains,
    meat,
    produce,
    seafood,
    snacks,
    spices,
    cleaning,
    clothing,
    cosmetics,
    garden,
    hardware,
    home,
    kitchenware,
    laundry,
    nursery,
    paper,
    pets,
    pharmacy,
    stationery,
    toiletries,
};

export const BUNDLED_REFERENCE: ReferenceData = {
    items: AISLES.flatMap(aisle => {
        const isFood = FOOD_AISLES.some(foodAisle => foodAisle === aisle);
        return SHELVES[aisle].map(item => ({...item, isFood, aisle}));
    }),
};
