import {describe, expect, it} from 'vitest';

import {homeWith} from './homes';

const items = homeWith();

function expectAll(names: string[], isFood: boolean) {
    expect(names.filter(name => items.resolve(name).isFood !== isFood)).toEqual([]);
}

describe('food', () => {
    it.each(
        Object.entries({
            'is the default': ['Zorbles', 'Grandma spice mix', 'Äpfel', '豆腐'],
            'has keywords only inside longer words': ['Soapberry', 'Catalan zorbles', 'Petite zorbles'],
            'has a keyword inside a food phrase': [
                'Rice paper',
                'Thin rice paper rounds',
                'Jumbo hot dogs',
                'Angel Hair Nests',
                'Mini pain au chocolat',
            ],
            'comes in a container': [
                'Bag of ice',
                'Spring Water 24 Bottles',
                'Ruby Grapefruit Cups',
                'Tray of eggs',
                'Medium Roast Coffee Pods',
            ],
            'has a household word ahead of its head noun': [
                'Paper Thin Prosciutto',
                'Cast Iron Cornbread Mix',
                'Toaster Pastries',
                'Sponge cake with jam',
            ],
            'has a household word in its tail': ['Orange Juice with Calcium & Vitamin D', 'Infant Formula with Iron'],
            'shares a brand with household goods': [
                'Dove Dark Chocolate Promises',
                'Southern Comfort 70cl',
                'Arm & Hammer Pure Baking Soda',
            ],
        }),
    )('%s', (_, names) => expectAll(names, true));
});

describe('non-food', () => {
    it.each(
        Object.entries({
            'is in the reference': ['Dish soap', 'baking paper', 'battery', 'loo rolls'],
            'is scented like food': [
                'Coconut Milk Shampoo for Dry Hair',
                'Milk & Honey Hand Soap',
                'Apple Cinnamon Jar Candle',
            ],
            'ends in a flavour': ['Adult Gummy Vitamins Mixed Berry', 'Cough Drops Honey Lemon'],
            'is a tool for food': ['Apple corer', 'Egg poacher', 'Cheese Knife Set', 'Rack for wine'],
            'is for a pet': ['cat biscuits', 'Chicken & Brown Rice Adult Dry Dog Food', 'Beef Jerky Strips for Dogs'],
            'is known by its brand': ['Colgate Total', 'L’Oréal Paris', 'Head & Shoulders Apple', 'Gain Original'],
            'has a dose, a wattage or the name of a drug': [
                'Flaxseed Oil 1000 mg',
                'Soft White 60W',
                'Clotrimazole cream',
            ],
            'says what part of the body it is for': ['Almond Foot Butter', 'Mango Lip Jelly'],
        }),
    )('%s', (_, names) => expectAll(names, false));
});
