import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageScrollView } from '../../../components/PageScrollView';
import { StackPage } from '../../../components/StackPage';
import { listMindsetPillars } from '../../../content/mindset';
import { SegmentedControl, spacing } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { MindsetCard } from '../components/MindsetCard';

export function MindsetScreen() {
  const { t, language } = useLocale('mindset');
  const pillars = listMindsetPillars(language);
  const [pillarIndex, setPillarIndex] = useState(0);
  const { cards } = pillars[pillarIndex];
  return (
    <StackPage title={t('common:screen.mindset')} isScrollable={false}>
      <View style={styles.pillarSwitch}>
        <SegmentedControl
          label={t('pillar')}
          options={pillars.map((pillar, index) => ({ value: index, label: pillar.title }))}
          value={pillarIndex}
          onChange={setPillarIndex}
        />
      </View>
      <PageScrollView key={pillarIndex}>
        {cards.map((card, index) => (
          <MindsetCard key={card.id} card={card} position={index + 1} total={cards.length} />
        ))}
      </PageScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  pillarSwitch: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
