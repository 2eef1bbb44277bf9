import {useState, type ReactElement} from 'react';
import {BREACHED_EXAMPLE_ADDRESS, SAMPLE_BREACHES} from '../../sample-data/breaches';
import {Action, Choice, Section, TextAction} from './controls';
import {requestDevServer} from './devServer';

const BREACH_OPTIONS = Object.fromEntries(
  Object.entries(SAMPLE_BREACHES).map(([name, {Title}]) => [Title, name]),
);

export function BreachSection(): ReactElement {
  const [breach, setBreach] = useState('GardenSupplyClub');
  return (
    <Section title="Data leaks">
      <p>{BREACHED_EXAMPLE_ADDRESS} is in every sample leak. To put another address in one:</p>
      <Choice label="Sample leak" value={breach} options={BREACH_OPTIONS} onChange={setBreach} />
      <TextAction
        label="Address to leak"
        buttonLabel="Leak it"
        onSubmit={address => requestDevServer('/breaches/leak', {address, breach})}
      />
      <Action
        label="Run the daily leak check"
        onClick={() => requestDevServer('/breaches/daily-check', {})}
      />
    </Section>
  );
}
