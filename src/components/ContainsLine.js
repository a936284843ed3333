import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALLERGEN_FLAGS } from '../constants/flags.js';
import { TOUCH_TARGET } from '../constants/layout.js';
import { getContents } from '../domain/lines.js';
import { capitaliseText, describeContents, joinInlineNames } from '../domain/lineText.js';
import { useLocale } from '../hooks/useLocale.js';
import { AppDialog, DialogBody } from './AppDialog.js';
import { AppText, Heading } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

function Explanation({ title, sources, text }) {
  const { t, language } = useLocale();
  return (
    <View>
      <Heading level={3} variant="titleSmall">
        {title}
      </Heading>
      <AppText color="onSurfaceVariant">
        {t('contains.from', { names: joinInlineNames(sources, language) })}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

function ContentsDialog({ lines, onDismiss }) {
  const { t, language } = useLocale();
  const { flags, unknownIngredients } = getContents(lines);
  return (
    <AppDialog title={t('contains.title')} onDismiss={onDismiss}>
      <DialogBody>
        {flags.map(({ flag, sources }) => (
          <Explanation
            key={flag}
            title={capitaliseText(t(`flags.${flag}`), language)}
            sources={sources}
            text={t(`flagReasons.${ALLERGEN_FLAGS.includes(flag) ? 'allergen' : flag}`)}
          />
        ))}
        {unknownIngredients.length > 0 && (
          <Explanation
            title={t('contains.unknownTitle')}
            sources={unknownIngredients}
            text={t('contains.unknownReason')}
          />
        )}
        <AppText color="onSurfaceVariant">{t('contains.scope')}</AppText>
        <AppText variant="labelLarge">{t('contains.checkLabels')}</AppText>
      </DialogBody>
    </AppDialog>
  );
}

/** The "Contains" line of resolved `lines`. A tap explains each entry. */
export const ContainsLine = memo(function ContainsLine({ lines }) {
  const locale = useLocale();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <Touchable style={styles.line} onPress={() => setIsExplaining(true)}>
        <Icon name="info" size={18} color="primary" />
        <AppText color="onSurfaceVariant">{describeContents(lines, locale)}</AppText>
      </Touchable>
      {isExplaining && <ContentsDialog lines={lines} onDismiss={() => setIsExplaining(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET },
});
