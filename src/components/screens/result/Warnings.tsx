import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../config/theme';
import { inWords } from '../../../core/foundation/checks/judge';
import { countOf, formatCount } from '../../../core/model/words';
import { applyRemedy, forgetStaleRemovals } from '../../../core/store/actions/layout';
import { tabChosen } from '../../../core/store/view';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppDispatch } from '../shared/hooks';
import { useFromResult, type GoTo } from './panel';
import { Rows } from './Rows';

const styles = StyleSheet.create({ remedy: { maxWidth: 108, paddingHorizontal: SPACE.xs } });

interface Props {
  index: number;
  onGoTo: GoTo;
  lines?: number;
  /** How many other warnings it stands for. */
  others?: number;
}

function WarningLine({ index, onGoTo, lines, others = 0 }: Props) {
  const dispatch = useAppDispatch();
  const warning = useFromResult(({ warnings }) => warnings[index] && inWords(warnings[index]));
  if (!warning) return null;
  const { chainage, cause, remedy } = warning;
  const showAll = () => dispatch(tabChosen('warnings'));
  const goThere = chainage === null ? showAll : () => onGoTo(chainage, cause === 'height' ? 'step' : 'spot');
  return (
    <Banner severity={warning.severity} text={warning.text} lines={lines} onPress={goThere}>
      {remedy && (
        <Button
          label={cause === 'height' ? 'Re-step to suit' : 'Bring under FFL'}
          kind="plain"
          onPress={() => dispatch(applyRemedy(warning))}
          style={styles.remedy}
        />
      )}
      {cause === 'staleRemoval' && (
        <Button label="Dismiss" kind="plain" onPress={() => dispatch(forgetStaleRemovals())} />
      )}
      {others > 0 && (
        <Button
          label={`Show ${countOf(others, 'more warning')}`}
          text={`+${formatCount(others)}`}
          kind="plain"
          onPress={showAll}
        />
      )}
    </Banner>
  );
}

/** The worst warning, and a count of the rest. */
export function WarningBanner({ slim, onGoTo }: { slim?: boolean; onGoTo: GoTo }) {
  const others = useFromResult(({ warnings }) => warnings.length - 1);
  return <WarningLine index={0} onGoTo={onGoTo} lines={slim ? 2 : undefined} others={slim ? 0 : others} />;
}

export function WarningList({ onGoTo }: { onGoTo: GoTo }) {
  const count = useFromResult(({ warnings }) => warnings.length);
  const renderRow = useCallback((index: number) => <WarningLine index={index} onGoTo={onGoTo} />, [onGoTo]);
  return count ? <Rows count={count} renderRow={renderRow} /> : <Text style={box.padded}>No warnings.</Text>;
}
