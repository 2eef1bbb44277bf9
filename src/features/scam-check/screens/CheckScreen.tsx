import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Columns} from '../../../shared/components/Columns';
import {Screen} from '../../../shared/components/Screen';
import {TabHeader} from '../../../shared/components/ScreenHeader';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {IconLines, type IconLine} from '../../../shared/components/Steps';
import {TextField} from '../../../shared/components/TextField';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {useTheme} from '../../../shared/theme/theme';
import {getCheckTabStore} from '../checkStore';
import {CheckProgressView} from '../components/CheckProgressView';
import {getFieldError} from '../wording/refusalWording';

const CHECK_METHODS: readonly IconLine[] = [
  {icon: 'content-copy', text: 'Press and hold the message, choose Copy, then tap Paste here.'},
  {icon: 'share-variant-outline', text: 'Or choose Share in the other app, then Porchlight.'},
  {
    icon: 'qrcode-scan',
    text: 'For a square code on a letter or a sign, tap Scan QR code.',
  },
];

export function CheckScreen({navigation}: ScreenProps<'Check'>): ReactElement {
  const store = getCheckTabStore(useSession());
  const {text, progress} = useStore(store);
  const {isStacked} = useTheme();
  const isUnchecked = progress.status === 'idle' || progress.status === 'refused';
  // With large text the form fills the screen, so the verdict replaces it, scrolled to the top.
  const isFormShown = isUnchecked || !isStacked;

  const paste = useAsyncAction(() => {
    Keyboard.dismiss();
    return store.checkClipboard();
  });

  function checkText(): void {
    Keyboard.dismiss();
    runDetached('scam_check_failed', store.checkText(text));
  }

  return (
    <Screen
      key={isFormShown ? 'form' : 'verdict'}
      footer={
        isUnchecked && text !== '' && <Button icon="magnify" label="Check" onPress={checkText} />
      }>
      <TabHeader
        title="Is this a scam?"
        subtitle={isFormShown ? 'Checked on your phone. The message is never sent.' : undefined}
      />
      {isFormShown && (
        <>
          <TextField
            label="Paste or type a message or link"
            isLabelInside
            multiline
            numberOfLines={4}
            value={text}
            error={getFieldError(progress)}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={store.setText}
          />
          <Columns>
            <Button
              variant="tonal"
              isCompact
              icon="clipboard-outline"
              label="Paste"
              onPress={paste.run}
            />
            <Button
              variant="tonal"
              isCompact
              icon="qrcode-scan"
              label="Scan QR code"
              onPress={() => navigation.navigate('CheckScan')}
            />
          </Columns>
        </>
      )}
      <CheckProgressView text={text} progress={progress} onRetry={checkText} />
      {(progress.status === 'done' || progress.status === 'failed') && (
        <Button variant="text" label="Check something else" onPress={() => store.setText('')} />
      )}
      {isUnchecked && text === '' && (
        <>
          <SectionLabel>How to check</SectionLabel>
          <Card>
            <IconLines lines={CHECK_METHODS} />
          </Card>
        </>
      )}
    </Screen>
  );
}
