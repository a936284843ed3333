import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Touchable } from '../../components/Touchable.js';
import { CARD_RADIUS } from '../../constants/layout.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectCatalogue, selectLiveRecord } from '../../store/selectors.js';
import { RatingStars } from './RatingStars.js';

function InfoCard({ icon, color, title, titleColor, trailingIcon, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.card, style]} {...props}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.cardTexts}>
        <AppText variant="labelLarge" color={titleColor}>
          {title}
        </AppText>
        {children}
      </View>
      <Icon name={trailingIcon} size={20} color={color} />
    </Touchable>
  );
}

function NoteCard({ recipeId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const text = useUserState((state) => selectLiveRecord(state, 'notes', recipeId)?.text);
  return (
    <InfoCard
      icon="note"
      trailingIcon="edit"
      color="primary"
      title={t('note.title')}
      onPress={() => navigation.navigate('Note', { id: recipeId })}
    >
      <AppText color={text ? 'onSurface' : 'onSurfaceVariant'}>{text || t('note.empty')}</AppText>
    </InfoCard>
  );
}

/** Offers back a note that lost to another device's in a sync. */
function LostNoteNotice({ recipeId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const lostText = useUserState((state) => state.lostNotes[recipeId]);
  const dismissLostNote = useUserState((state) => state.dismissLostNote);
  if (!lostText) return null;

  const actions = [
    { label: t('note.dropLost'), onPress: () => dismissLostNote(recipeId) },
    {
      label: t('note.restoreLost'),
      onPress: () => navigation.navigate('Note', { id: recipeId, restore: true }),
    },
  ];
  return <Notice icon="sync" text={`${t('note.lost')}\n\n${lostText}`} actions={actions} />;
}

function TipCard({ tip }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <InfoCard
      aria-expanded={isExpanded}
      icon="tipsOutline"
      trailingIcon={isExpanded ? 'chevronUp' : 'chevronDown'}
      color="onTertiaryContainer"
      titleColor="onTertiaryContainer"
      title={`${t('recipe.relatedTip')} · ${t(`tipCategories.${tip.category}`)}`}
      style={styles.tipCard}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <AppText variant={isExpanded ? 'labelLarge' : 'bodyMedium'}>{tip.title[language]}</AppText>
      {isExpanded && <AppText>{tip.body[language]}</AppText>}
    </InfoCard>
  );
}

/** The rating, the note and the related tips. */
export const RecipeExtras = memo(function RecipeExtras({ recipe }) {
  const styles = useStyles();
  const tips = useUserState(selectCatalogue).tips.filter((tip) => recipe.tipIds.includes(tip.id));
  return (
    <View style={styles.extras}>
      <RatingStars recipeId={recipe.id} />
      <NoteCard recipeId={recipe.id} />
      <LostNoteNotice recipeId={recipe.id} />
      {tips.map((tip) => (
        <TipCard key={tip.id} tip={tip} />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  extras: { gap: 10 },
  card: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  tipCard: { backgroundColor: colors.tertiaryContainer },
  cardTexts: { flex: 1, gap: 2 },
}));
