import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {RadioGroup} from '../../../shared/components/RadioGroup';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {getAppearance, type Appearance} from '../../../shared/theme/appearance';
import {COLOR_SCHEME_OPTIONS} from '../choices';

const TEXT_SCALE_OPTIONS = [
  {value: 1, title: 'Same as phone'},
  {value: 1.2, title: 'Large'},
  {value: 1.5, title: 'Larger'},
  {value: 2, title: 'Largest'},
];

export function AppearanceScreen(): ReactElement {
  const appearanceStore = getAppearance(useRuntime());
  const appearance = useStore(appearanceStore);
  const save = useAsyncAction((change: Partial<Appearance>) =>
    appearanceStore.write({...appearance, ...change}),
  );
  return (
    <Screen title="Appearance">
      <SectionLabel>Text size</SectionLabel>
      <RadioGroup
        label="Text size"
        options={TEXT_SCALE_OPTIONS}
        value={appearance.text_scale}
        onChange={value => save.run({text_scale: value})}
      />
      <SectionLabel>Theme</SectionLabel>
      <RadioGroup
        label="Theme"
        options={COLOR_SCHEME_OPTIONS}
        value={appearance.color_scheme}
        onChange={value => save.run({color_scheme: value})}
      />
    </Screen>
  );
}
