import {useState, type PropsWithChildren, type ReactElement} from 'react';

export function Section({title, children}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Each option's label and value. */
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

export function Choice<Value>({label, value, options, onChange}: ChoiceProps<Value>): ReactElement {
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event => onChange(options[event.target.value] as Value)}>
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

/** A button that is disabled while `onClick` runs, and shows its failure. */
export function Action({label, onClick}: {label: string; onClick: () => unknown}): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsPending(true);
    setFailure(null);
    try {
      await onClick();
    } catch (error) {
      setFailure(String(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <button type="button" disabled={isPending} onClick={() => void runAction()}>
        {label}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </>
  );
}

interface TextActionProps {
  label: string;
  buttonLabel: string;
  onSubmit: (text: string) => unknown;
}

/** A text field with its button. Enter presses the button. */
export function TextAction({label, buttonLabel, onSubmit}: TextActionProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <form
      className="row"
      onSubmit={event => {
        event.preventDefault();
        event.currentTarget.querySelector('button')?.click();
      }}>
      <input
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Action label={buttonLabel} onClick={() => onSubmit(text)} />
    </form>
  );
}
