import { countText, LIMITS } from '@outgate/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { InputBox } from '../../components/InputBox';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';

interface ListSourceProps {
  pasted: string;
  onPaste: (text: string) => void;
  onChooseFile: () => unknown;
  busy: boolean;
}

/** Paste or pick a file, with the columns that a list needs. */
export const ListSource = ({ pasted, onPaste, onChooseFile, busy }: ListSourceProps) => {
  const styles = useStyles();
  return (
    <>
      <Field label="Rows from a spreadsheet">
        <InputBox
          aria-label="Rows from a spreadsheet"
          placeholder="Copy the rows with their headings, and paste them here"
          multiline
          scrollEnabled
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={pasted}
          onChangeText={onPaste}
          style={styles.paste}
        />
      </Field>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Txt variant="label" tone="faint">
          or
        </Txt>
        <View style={styles.rule} />
      </View>
      <Button
        label="Choose a CSV file"
        icon="document-attach-outline"
        variant="outline"
        size="medium"
        disabled={busy}
        onPress={onChooseFile}
      />
      <Card variant="quiet">
        <Section title="What a list needs">
          <Txt variant="small">
            A destination, carrier, plate, driver and loading time for each trip. A trip code,
            trailer and notes are optional.
          </Txt>
          <Txt variant="small" tone="second">
            Up to {countText(LIMITS.importRows)} rows, under headings in English, Spanish or
            Portuguese. Nothing is saved until you have seen the preview.
          </Txt>
        </Section>
      </Card>
    </>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  paste: { height: 168 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));
