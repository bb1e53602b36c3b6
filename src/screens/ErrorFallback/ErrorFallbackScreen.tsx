import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { ChecklistRows } from '../../components/common/ChecklistRows';
import { FooterActions } from '../../components/common/FooterActions';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/ScrollContent';
import { CARDIAC_ARREST_ID, checklists, getChecklist } from '../../content';
import { layoutStyles } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { ReadOnlyChecklist } from './ReadOnlyChecklist';

/** Shown after a render error. It reads the content alone: no store and no navigator. */
export const ErrorFallbackScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const styles = useStyles();
  const [checklistId, setChecklistId] = useState<string | null>(null);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={[layoutStyles.column, layoutStyles.row]}>
        <BrandMark size={34} />
        <AppText
          role="heading"
          variant="title"
          isInBar
          style={layoutStyles.fill}
        >
          {checklistId ? getChecklist(checklistId).title : 'OB Steady'}
        </AppText>
      </View>
      <ScrollContent key={checklistId} style={styles.body}>
        {checklistId ? (
          <ReadOnlyChecklist checklist={getChecklist(checklistId)} />
        ) : (
          <>
            <Notice message="Something went wrong. Your checks and numbers are kept, and you can still read every checklist here." />
            <AppButton
              label={getChecklist(CARDIAC_ARREST_ID).title}
              icon="heart-pulse"
              color="critical"
              isLarge
              onPress={() => setChecklistId(CARDIAC_ARREST_ID)}
            />
            <ChecklistRows checklists={checklists} onSelect={setChecklistId} />
          </>
        )}
      </ScrollContent>
      <FooterActions>
        {checklistId ? (
          <AppButton
            label="All checklists"
            icon="arrow-left"
            isLarge
            onPress={() => setChecklistId(null)}
          />
        ) : (
          <AppButton
            label="Restart the app"
            icon="refresh"
            isLarge
            onPress={resetErrorBoundary}
          />
        )}
      </FooterActions>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { backgroundColor: colors.background },
}));
