import {useEffect, useState, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Button} from '../../../shared/components/Button';
import {Columns} from '../../../shared/components/Columns';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {WARNING_SIGN_ORDER, WARNING_SIGNS} from '../warningSigns';

/** One yes settles it, so the user gets the advice without the remaining questions. */
export function RequestQuestionsScreen({
  navigation,
}: ScreenProps<'RequestQuestions'>): ReactElement {
  const [index, setIndex] = useState(0);
  const sign = WARNING_SIGN_ORDER[index] ?? 'code';
  const {icon, question, example} = WARNING_SIGNS[sign];
  const isLast = index === WARNING_SIGN_ORDER.length - 1;
  // A screen reader's focus stays on No while the question changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);
  return (
    <Screen
      title={`Question ${index + 1} of ${WARNING_SIGN_ORDER.length}`}
      footer={
        <Columns>
          <Button label="Yes" onPress={() => navigation.navigate('RequestAdvice', {sign})} />
          <Button
            label="No"
            onPress={() =>
              isLast ? navigation.navigate('RequestAdvice', {sign: null}) : setIndex(index + 1)
            }
          />
        </Columns>
      }>
      <StateView icon={icon} title={question} message={example}>
        {index > 0 ? (
          <Button variant="text" label="Previous question" onPress={() => setIndex(index - 1)} />
        ) : (
          <Text variant="secondary" isCentered>
            Your answers stay on this phone.
          </Text>
        )}
      </StateView>
    </Screen>
  );
}
