import { View } from 'react-native';
import { USUAL_DEPTHS, USUAL_THICKNESSES } from '../../../config/defaults';
import { readParameters, shiftMaxStep, understoodParameter, type ParameterName } from '../../../core/ground/parameters';
import type { LayoutKind, Parameters } from '../../../core/model/records';
import { Button, IconButton } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { box } from '../../ui/theme';
import { ParameterDiagram } from './ParameterDiagram';

interface Props {
  parameters: Parameters;
  layout?: LayoutKind;
  datumLabel: string;
  /** The field that should take the keyboard. */
  summoned?: ParameterName | null;
  /** `typing` is false for a value chosen with one tap. */
  onChange(name: ParameterName, text: string | null, typing: boolean): void;
  onLeave?(): void;
}

const asOptions = (values: string[]) => values.map(value => ({ value, label: value }));

/** For a run, and for the defaults. */
export function ParameterFields({ parameters, layout, datumLabel, summoned, onChange, onLeave }: Props) {
  const { refusals } = readParameters(parameters, layout);
  const follows = parameters.maxStep === null;
  const field = (name: ParameterName, label: string) => ({
    label,
    numeric: true,
    insist: name === summoned,
    autoFocus: name === summoned,
    unit: name === 'wastagePct' ? '%' : 'm',
    value: parameters[name] ?? understoodParameter(parameters, name),
    refusal: refusals[name],
    onChangeText: (text: string) => onChange(name, text, true),
    onLeave: () => {
      if (parameters[name] !== null) onChange(name, understoodParameter(parameters, name), true);
      onLeave?.();
    },
  });
  const usual = (name: ParameterName, label: string, values: string[]) => (
    <Choice
      label={label}
      options={asOptions(values)}
      value={understoodParameter(parameters, name)}
      onChange={text => onChange(name, text, false)}
    />
  );
  const shift = (courses: number) => {
    const shifted = shiftMaxStep(parameters, courses);
    return { kind: 'outline', disabled: shifted === null, onPress: () => onChange('maxStep', shifted, false) } as const;
  };

  return (
    <>
      <Field {...field('datumLevel', datumLabel)} signed hint="Every trench bottom is whole courses from this level." />
      <ParameterDiagram />
      <View style={box.stack}>
        <Field {...field('minDepth', 'Minimum depth')} hint="From the ground to the underside of the concrete." />
        {usual('minDepth', 'Usual depths', USUAL_DEPTHS)}
      </View>
      <View style={box.stack}>
        <Field {...field('thickness', 'Thickness')} />
        {usual('thickness', 'Usual thicknesses', USUAL_THICKNESSES)}
      </View>
      <View style={box.columns}>
        <Field {...field('width', 'Width')} style={box.fill} />
        <Field {...field('wastagePct', 'Wastage')} style={box.fill} />
      </View>
      <Field
        {...field('maxStep', 'Maximum step')}
        hint={follows ? 'Follows the thickness until you set it.' : undefined}
      >
        <IconButton icon="subtract" label="One course lower" {...shift(-1)} />
        <IconButton icon="add" label="One course higher" {...shift(1)} />
      </Field>
      {!follows && <Button label="Follow the thickness" onPress={() => onChange('maxStep', null, false)} />}
    </>
  );
}
