import {useRef} from 'react';
import {Navigation} from 'react-native-navigation';
import {useScreenScope} from '../../utils/navigation/context';

/** Closes the overlay and hands over its answer. Only the first answer counts. */
export function useAnswer<Answer>(onAnswer: (answer: Answer) => void): (answer: Answer) => void {
    const {componentId} = useScreenScope();
    const isAnswered = useRef(false);
    return async answer => {
        if (!isAnswered.current) {
            isAnswered.current = true;
            await Navigation.dismissOverlay(componentId);
            onAnswer(answer);
        }
    };
}
