import {type PropsWithChildren, type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon, Text} from '../../components';
import {makeStyles, sizes} from '../../styles';

interface Props {
    /** The list reuses a row's views for other rows as it scrolls. */
    rowId: string;
    enabled: boolean;
    /** A drag counts until just after its release, which a mouse also reports as a click. */
    onDragChange: (isDragged: boolean) => void;
    onDelete: () => void;
}

const THRESHOLD = 96;

function DeleteAction(): ReactElement {
    return (
        <View aria-hidden style={useStyles().action}>
            <Icon name="delete-outline" color="onFill" />
            <Text variant="control" color="onFill">
                Delete
            </Text>
        </View>
    );
}

const renderAction = (): ReactElement => <DeleteAction />;

export function SwipeToDelete({
    rowId,
    enabled,
    onDragChange,
    onDelete,
    children,
}: PropsWithChildren<Props>): ReactElement {
    const swipeable = useRef<SwipeableMethods>(null);
    useEffect(() => swipeable.current?.reset(), [rowId]);
    return (
        <Swipeable
            ref={swipeable}
            enabled={enabled}
            rightThreshold={THRESHOLD}
            renderRightActions={renderAction}
            onSwipeableOpenStartDrag={() => onDragChange(true)}
            onSwipeableWillClose={() => setTimeout(() => onDragChange(false))}
            onSwipeableWillOpen={() => {
                swipeable.current?.close();
                onDelete();
            }}>
            {children}
        </Swipeable>
    );
}

const useStyles = makeStyles(colors => ({
    action: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 4,
        paddingHorizontal: sizes.gutter,
        backgroundColor: colors.red,
    },
}));
