import sharp from 'sharp';

export const picture = (width = 40, height = 30) => sharp({create: {width, height, channels: 3, background: 'tomato'}});

export const putPhoto = async (person, recipeId, bytes?) =>
    person.call('PUT', `/recipes/${recipeId}/photo`, bytes ?? (await picture().jpeg().toBuffer()), {
        'content-type': 'image/jpeg',
    });
