import type { Reading } from '../../core/model/reading';
import { formatMetres, type Mm } from '../../core/model/units';
import { Field, type FieldProps } from './Field';

/** A field in metres. Once left, it shows its value as it was understood. */
export function LengthField({ reading, refusal, ...props }: FieldProps & { reading: Reading<Mm> }) {
  return (
    <Field
      numeric
      unit="m"
      refusal={reading.ok ? refusal : reading}
      onLeave={() => reading.ok && props.onChangeText(formatMetres(reading.value))}
      {...props}
    />
  );
}
