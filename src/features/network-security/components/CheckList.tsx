import type {NetworkCheck} from '@porchlight/core/schemas/networkCheck';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../shared/components/Chip';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import type {Tone} from '../../../shared/theme/palette';
import {describeChecks, type CheckStatus} from '../wording';

const STATUS_STYLES: Record<CheckStatus, {label: string; tone: Tone}> = {
  pass: {label: 'Pass', tone: 'success'},
  warn: {label: 'Warn', tone: 'warning'},
  unknown: {label: 'Could not check', tone: 'neutral'},
};

export function CheckList({check}: {check: NetworkCheck}): ReactElement {
  return (
    <>
      <SectionLabel>Checks</SectionLabel>
      <ListGroup>
        {describeChecks(check).map(({title, icon, status, detail}) => (
          <ListRow
            key={title}
            title={title}
            subtitle={detail}
            icon={icon}
            tone={STATUS_STYLES[status].tone}
            trailing={
              <View style={styles.status}>
                <Chip {...STATUS_STYLES[status]} />
              </View>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({status: {flexShrink: 1}});
