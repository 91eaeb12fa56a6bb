import {dayInPassing, expiryBadge, expiryInWords, formatAmount, type NamedEntry} from '@kitchen/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge, Button, type IconName, Text, Touchable} from '../../../components';
import {selectPendingIds, selectToday, useAppSelector} from '../../../store';
import {makeStyles, sizes} from '../../../styles';
import {selectListedItemIds} from './selectors';

interface Props extends NamedEntry {
    actions: {title: string; icon?: IconName; onPress: () => void}[];
    /** Makes the words a button that sets the expiry date. */
    onPickExpiry?: () => void;
}

/** An entry's name, amount, dates and badge, above its actions. */
export function EntryCard({entry, name, actions, onPickExpiry}: Props): ReactElement {
    const styles = useStyles();
    const today = useAppSelector(selectToday);
    const isListed = useAppSelector(state => selectListedItemIds(state).has(entry.catalogItemId));
    const isPending = useAppSelector(state => selectPendingIds(state).has(entry.id));
    const badge = expiryBadge(entry.expiresAt, today);
    const amount = formatAmount(entry.amount, entry.unit);
    const details = [
        `Bought ${dayInPassing(entry.boughtAt, today)}`,
        entry.expiresAt && expiryInWords(entry.expiresAt, today),
        isListed && 'On the list',
        isPending && 'Pending',
    ];
    const words = (
        <>
            <View style={styles.heading}>
                <Text variant="row" style={styles.name}>
                    <Text variant="row">{name}</Text>
                    {amount ? <Text color="muted">{`  ${amount.replaceAll(' ', '\u00a0')}`}</Text> : null}
                </Text>
                {badge && <Badge text={badge.text} tone={badge.isExpired ? 'red' : 'amber'} />}
            </View>
            <Text variant="detail">
                {details.filter(Boolean).join(' · ')}
                {onPickExpiry && !entry.expiresAt && (
                    <>
                        {' · '}
                        <Text variant="detail" color="accent">
                            Set expiry
                        </Text>
                    </>
                )}
            </Text>
        </>
    );
    return (
        <View testID="kitchen-entry" style={styles.card}>
            {onPickExpiry ? (
                <Touchable accessibilityHint="Sets the expiry date" onPress={onPickExpiry} style={styles.words}>
                    {words}
                </Touchable>
            ) : (
                <View style={styles.words}>{words}</View>
            )}
            {/* The list reuses rows. The key ends a press whose row has become another entry. */}
            <View key={entry.id} style={styles.actions}>
                {actions.map(action => (
                    <Button
                        key={action.title}
                        compact
                        kind="plain"
                        aria-label={`${action.title}: ${name}`}
                        {...action}
                        style={styles.action}
                    />
                ))}
            </View>
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    card: {borderBottomWidth: 1, borderBottomColor: colors.divider},
    words: {minHeight: sizes.target, paddingHorizontal: sizes.gutter, paddingTop: 10},
    heading: {flexDirection: 'row', alignItems: 'flex-start', gap: sizes.gap},
    name: {flex: 1},
    actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 12},
    action: {paddingHorizontal: 4},
}));
