import type {ReactElement} from 'react';
import type {SlotName} from '../../services/feature';
import {useRuntime} from '../hooks/useRuntime';

/** Renders what the features contribute under `name`, in the order of the feature list. */
export function Slot({name}: {name: SlotName}): ReactElement {
  const components = useRuntime().features.flatMap(feature => feature.slots?.[name] ?? []);
  return (
    <>
      {components.map((Component, index) => (
        <Component key={index} />
      ))}
    </>
  );
}
