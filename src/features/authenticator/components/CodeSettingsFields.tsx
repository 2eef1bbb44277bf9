import {otpAlgorithmSchema} from '@porchlight/core/schemas/authAccount';
import {useState, type ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {PillTabs} from '../../../shared/components/PillTabs';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {Text} from '../../../shared/components/Text';
import type {AccountFormValues} from '../forms';

const DIGIT_TABS = ['6', '7', '8'].map(value => ({value, label: `${value} digits`}));
const ALGORITHM_TABS = otpAlgorithmSchema.options.map(value => ({value, label: value}));

/** The settings that almost no service changes, behind a button. */
export function CodeSettingsFields(): ReactElement {
  const {control} = useFormContext<AccountFormValues>();
  const {field: digits} = useController({control, name: 'digits'});
  const {field: algorithm} = useController({control, name: 'algorithm'});
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        isCompact
        icon="chevron-down"
        label="More options"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <SectionLabel>More options</SectionLabel>
      <Text variant="secondary">Change these only if the website tells you to.</Text>
      <PillTabs tabs={DIGIT_TABS} value={digits.value} onChange={digits.onChange} />
      <PillTabs tabs={ALGORITHM_TABS} value={algorithm.value} onChange={algorithm.onChange} />
      <FormField
        control={control}
        name="period"
        label="Seconds between codes"
        inputMode="numeric"
      />
    </>
  );
}
