import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readAccessCode, readPartialCode } from '../../../core/accessCode';
import type { Presented } from '../../../core/api/counter';
import { CODE_LENGTH } from '../../../core/characters';
import { Button, Card, FieldHelp, IconDisc, Text } from '../../components/ui';
import { size, space } from '../../theme';
import { CodeBoxes } from './CodeBoxes';
import { StepTitle } from './StepTitle';

interface Props {
  fobCode: string;
  initialCode: string;
  busy: boolean;
  onCheck: (presented: Presented) => void;
  /** Hands back what has been typed, to be kept for the other fob. */
  onChangeFob: (code: string) => void;
}

export function CodeStep({
  fobCode,
  initialCode,
  busy,
  onCheck,
  onChangeFob,
}: Props): ReactElement {
  const { t } = useTranslation('counter');
  const [characters, setCharacters] = useState(initialCode);
  const [submitted, setSubmitted] = useState(false);

  const reading = readAccessCode(characters);
  // A code that is merely unfinished is no mistake until it is submitted.
  const judged = submitted || characters.length >= CODE_LENGTH;
  const problem =
    judged && !reading.ok
      ? reading.problem
      : readPartialCode(characters).problem;

  function type(typed: string): void {
    if (busy) return;
    setCharacters(readPartialCode(typed).characters);
    setSubmitted(false);
  }

  function submit(): void {
    setSubmitted(true);
    if (reading.ok) onCheck({ fobCode, code: reading.value });
  }

  return (
    <>
      <Card style={styles.fob}>
        <IconDisc icon={Check} tone="accent" size={36} />
        <View style={styles.fobCode}>
          <Text variant="small" tone="secondary">
            {t('details.fob')}
          </Text>
          <Text variant="monoStrong">{fobCode}</Text>
        </View>
        <Button
          compact
          variant="text"
          label={t('fob.change')}
          aria-label={t('fob.changeLabel')}
          disabled={busy}
          onPress={() => onChangeFob(characters)}
          style={styles.change}
        />
      </Card>
      <StepTitle step={2} title={t('code.title')} />
      <CodeBoxes
        label={t('code.label')}
        characters={characters}
        invalid={problem !== null}
        onType={type}
        onSubmit={submit}
      />
      <View style={styles.help}>
        <View style={styles.helpWords}>
          <FieldHelp hint={t('code.hint')} error={problem ?? undefined} />
        </View>
        {characters !== '' && (
          <Button
            compact
            variant="text"
            label={t('code.clear')}
            disabled={busy}
            onPress={() => type('')}
          />
        )}
      </View>
      <Button
        label={t('code.check')}
        disabled={!reading.ok}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fob: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  fobCode: { flexGrow: 1, flexShrink: 1 },
  change: { marginHorizontal: -space.sm },
  help: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    marginVertical: -space.sm,
  },
  helpWords: { flex: 1, paddingVertical: space.sm },
});
