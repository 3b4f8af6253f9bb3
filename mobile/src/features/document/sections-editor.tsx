import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DocumentSection } from '../../jobs/tools/document-sections.ts';
import { Card } from '../../ui/card.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { space, TOUCH_TARGET, typography } from '../../ui/theme.ts';

interface SectionsEditorProps {
  sections: DocumentSection[];
  onChange: (sections: DocumentSection[]) => void;
}

/** The document as fields, in the type and at the width that it is read in. */
export function SectionsEditor({ sections, onChange }: SectionsEditorProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.paper}>
      {sections.map((section, index) => {
        const position = index + 1;
        const change = (changes: Partial<DocumentSection>) =>
          onChange(sections.with(index, { ...section, ...changes }));
        return (
          <Fragment key={index}>
            {section.level > 0 && (
              <TextInput
                multiline
                scrollEnabled={false}
                submitBehavior="blurAndSubmit"
                label={t('document.heading', { position })}
                value={section.heading}
                onChangeText={(heading) => change({ heading })}
                style={[
                  styles.heading,
                  section.level === 1 ? typography.title : typography.heading,
                ]}
              />
            )}
            <TextInput
              multiline
              scrollEnabled={false}
              label={t('document.text', { position })}
              placeholder={t('document.addText')}
              value={section.body}
              onChangeText={(body) => change({ body })}
              style={styles.body}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { gap: 0, marginHorizontal: -space.md, padding: space.md },
  heading: { minHeight: TOUCH_TARGET, paddingTop: space.lg },
  body: { ...typography.body, minHeight: TOUCH_TARGET, paddingTop: space.xs },
});
