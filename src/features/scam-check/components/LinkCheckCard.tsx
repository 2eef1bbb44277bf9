import {useState, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {Button} from '../../../shared/components/Button';
import {TextField} from '../../../shared/components/TextField';
import {useSession} from '../../../shared/hooks/useSession';
import {SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import {createCheckStore} from '../checkStore';
import {getFieldError} from '../wording/refusalWording';
import {CheckProgressView} from './CheckProgressView';

/** A one-line link field with its Check button and verdict, for use on another screen. */
export function LinkCheckCard({isAdultFilterOn}: {isAdultFilterOn: boolean}): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const [store] = useState(() => createCheckStore(session));
  const {text, progress} = useStore(store);

  function checkLink(): void {
    Keyboard.dismiss();
    runDetached(
      'link_check_failed',
      store.checkText(text, {isLinkRequired: true, isAdultFilterOn}),
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.form}>
        <View style={styles.field}>
          <TextField
            label="Check a link"
            isLabelInside
            value={text}
            error={getFieldError(progress)}
            inputMode="url"
            enterKeyHint="go"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={store.setText}
            onSubmitEditing={checkLink}
          />
        </View>
        <Button label="Check" isDisabled={progress.status === 'checking'} onPress={checkLink} />
      </View>
      <CheckProgressView text={text} progress={progress} onRetry={checkLink} />
    </View>
  );
}

const useStyles = createStylesHook(({isStacked}) => ({
  container: {gap: SPACING.md},
  form: isStacked
    ? {gap: SPACING.sm}
    : {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  field: isStacked ? {} : {flex: 1},
}));
