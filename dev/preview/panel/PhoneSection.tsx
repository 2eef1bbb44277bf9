import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {getAppearance} from '../../../src/shared/theme/appearance';
import type {PanelProps} from '../panelProps';
import {Choice, Section, TextAction} from './controls';

const WIDTH_PROPERTY = '--phone-width';

export function PhoneSection({standIns, runtime}: PanelProps): ReactElement {
  const {deviceInfo, connectivity, appState, clipboard, links} = standIns;
  const shellStyle = window.parent.document.body.style;
  const [width, setWidth] = useState(shellStyle.getPropertyValue(WIDTH_PROPERTY));
  const appearanceStore = getAppearance(runtime);
  const appearance = useStore(appearanceStore);
  const copiedText = useStore(clipboard.controls).text;
  const {openedUrl} = useStore(links.controls);
  return (
    <Section title="Phone">
      <Choice
        label="System"
        value={useStore(deviceInfo.controls).platform}
        options={{Android: 'android', iOS: 'ios'} as const}
        onChange={platform => {
          deviceInfo.controls.setState({platform});
          location.reload();
        }}
      />
      <Choice
        label="Connection"
        value={useStore(connectivity).isOnline}
        options={{Online: true, Offline: false}}
        onChange={isOnline => connectivity.setState({isOnline})}
      />
      <Choice
        label="App is in the"
        value={useStore(appState).isForeground}
        options={{Foreground: true, Background: false}}
        onChange={isForeground => appState.setState({isForeground})}
      />
      <Choice
        label="Screen width"
        value={width}
        options={{'390 pt': '', '320 pt': '320px'}}
        onChange={value => {
          shellStyle.setProperty(WIDTH_PROPERTY, value);
          setWidth(value);
        }}
      />
      <Choice
        label="Text size"
        value={appearance.text_scale}
        options={{'100%': 1, '120%': 1.2, '150%': 1.5, '200%': 2}}
        onChange={scale => void appearanceStore.write({...appearance, text_scale: scale})}
      />
      <TextAction
        label="Text for the clipboard"
        buttonLabel="Copy"
        onSubmit={text => clipboard.writeText(text)}
      />
      {copiedText && (
        <p>
          On the clipboard: <output aria-label="Clipboard">{copiedText}</output>
        </p>
      )}
      {openedUrl && (
        <p>
          The app opened: <output aria-label="Opened address">{openedUrl}</output>
        </p>
      )}
    </Section>
  );
}
