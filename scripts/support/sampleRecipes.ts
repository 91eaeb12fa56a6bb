import type {Payload} from '@kitchen/core';

/** Ingredients are written as people paste them, one to a line. */
export type SampleRecipe = Omit<Payload<'recipes', 'insert'>, 'id' | 'ingredients'> & {ingredients?: string};

export const MUM_RECIPES: SampleRecipe[] = [
    {
        name: 'Lemon chicken with rice',
        visibility: 'home',
        servings: 4,
        ingredients: '500 g chicken thighs\n300 g rice\n1 onion, chopped\n2 lemons\n600 ml chicken stock\nParsley',
        steps: [
            'Brown the chicken in a wide pan and lift it out.',
            'Soften the onion, then stir in the rice, the stock and the juice of one lemon.',
            'Put the chicken back, cover, and simmer for 20 minutes.',
            'Serve with parsley and the other lemon in wedges.',
        ].join('\n'),
        notes: 'Good cold the next day.',
    },
    {
        name: 'Red lentil soup',
        visibility: 'home',
        servings: 4,
        ingredients: '250 g red lentils\n1 onion\n2 carrots\n1 tsp cumin\n1 l vegetable stock',
        steps: 'Fry the onion and carrots with the cumin.\nAdd the lentils and stock.\nSimmer for 25 minutes and blend.',
    },
    {
        name: 'Birthday cake',
        visibility: 'private',
        servings: 10,
        ingredients: '200 g dark chocolate\n200 g butter\n200 g sugar\n4 eggs\n100 g flour',
        steps: 'Melt the chocolate with the butter.\nWhisk in the rest.\nBake for 25 minutes at 180 °C.',
        notes: 'A surprise for Dad.',
    },
];

export const DAD_RECIPES: SampleRecipe[] = [
    {
        name: 'Pancakes',
        visibility: 'home',
        servings: 4,
        ingredients: '200 g flour\n3 eggs\n400 ml milk\n30 g butter',
        steps: 'Whisk the flour, eggs and milk, and rest the batter for 10 minutes.\nFry thinly in the butter.',
    },
    {
        name: 'Tomato spaghetti',
        visibility: 'home',
        servings: 4,
        ingredients: '400 g spaghetti\n800 g tomatoes\nGarlic\nBasil\n50 g parmesan',
        steps: 'Cook the tomatoes down with the garlic.\nBoil the spaghetti.\nToss with the basil and parmesan.',
    },
    {name: 'Greek salad', visibility: 'home', ingredients: '200 g feta\n1 cucumber\nOlives'},
    {name: 'Chilli, still too hot', visibility: 'private'},
];
