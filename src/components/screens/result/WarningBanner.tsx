import { StyleSheet } from 'react-native';
import type { Result, Warning } from '../../../core/foundation/types';
import { countOf, formatCount } from '../../../core/model/words';
import { applyRemedy } from '../../../core/store/actions/layout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useAppDispatch } from '../shared/hooks';
import type { GoTo } from './panel';

const styles = StyleSheet.create({ remedy: { maxWidth: 108, paddingHorizontal: 4 } });

interface Props {
  result: Result;
  warning: Warning;
  lines?: number;
  onGoTo: GoTo;
  onShowAll?(): void;
}

export function WarningLine({ result, warning, lines, onGoTo, onShowAll }: Props) {
  const dispatch = useAppDispatch();
  const { chainage, cause, remedy } = warning;
  const others = result.warnings.length - 1;
  const goThere = chainage === null ? onShowAll : () => onGoTo(chainage, cause === 'height' ? 'step' : 'spot');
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
      {onShowAll && others > 0 && (
        <Button
          label={`Show ${countOf(others, 'more warning')}`}
          text={`+${formatCount(others)}`}
          kind="plain"
          onPress={onShowAll}
        />
      )}
    </Banner>
  );
}

/** The worst warning, and a count of the rest. */
export function WarningBanner(props: Omit<Props, 'warning' | 'lines'>) {
  const [worst] = props.result.warnings;
  return worst ? <WarningLine {...props} warning={worst} lines={3} /> : null;
}
