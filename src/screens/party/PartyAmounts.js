import { memo } from 'react';

import { AddMissingButton } from '../../components/AddMissingButton.js';
import { AppText, Heading } from '../../components/AppText.js';
import { ContainsLine } from '../../components/ContainsLine.js';
import { LineList } from '../../components/LineList.js';
import { Section } from '../../components/Section.js';
import { listMissingIngredients } from '../../domain/lines.js';
import { useLocale } from '../../hooks/useLocale.js';

function BatchStage({ title, hint, lines }) {
  if (lines.length === 0) return null;
  return (
    <>
      <Heading level={3} variant="labelLarge">
        {title}
        <AppText color="onSurfaceVariant">{` · ${hint}`}</AppText>
      </Heading>
      <LineList lines={lines} label={title} usesLargeUnits />
    </>
  );
}

/** The summed ingredients of `plan`, then the amounts of each batch. */
export const PartyAmounts = memo(function PartyAmounts({ plan }) {
  const { t, language } = useLocale();
  return (
    <>
      <Section title={t('party.totals')}>
        <LineList lines={plan.totals} label={t('party.totals')} usesLargeUnits />
        <AddMissingButton ingredients={listMissingIngredients(plan.totals)} />
      </Section>
      {plan.batches.map(({ recipe, glasses, lines, aheadLines, lastLines }) => (
        <Section
          key={recipe.id}
          title={recipe.name[language]}
          caption={t('party.glassCount', { count: glasses })}
        >
          {recipe.madeToOrder ? (
            <BatchStage title={t('party.toOrder')} hint={t('party.toOrderHint')} lines={lines} />
          ) : (
            <>
              <BatchStage
                title={t('party.ahead')}
                hint={t(`party.aheadHint.${recipe.temperature}`)}
                lines={aheadLines}
              />
              <BatchStage title={t('party.last')} hint={t('party.lastHint')} lines={lastLines} />
            </>
          )}
          <ContainsLine lines={lines} />
        </Section>
      ))}
    </>
  );
});
