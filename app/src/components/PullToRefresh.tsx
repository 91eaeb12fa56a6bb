import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {refresh, useAppDispatch} from '../store';
import {useColors} from '../styles';

/** For a list's `refreshControl`. On Android the list hands it children and a style, which must pass through. */
export function PullToRefresh(props: Partial<RefreshControlProps>): ReactElement {
    const dispatch = useAppDispatch();
    const colors = useColors();
    const [isRefreshing, setRefreshing] = useState(false);

    async function pull(): Promise<void> {
        setRefreshing(true);
        await dispatch(refresh());
        setRefreshing(false);
    }

    return (
        <RefreshControl
            {...props}
            refreshing={isRefreshing}
            onRefresh={pull}
            tintColor={colors.muted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
        />
    );
}
