import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsPatientQuestionOpen } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { layoutStyles } from '../../styles/layout';
import { PatientQuestion } from './PatientQuestion';

interface Props {
  title: string;
  children: ReactNode;
}

/**
 * Covers a screen that shows the active episode while the patient question is
 * open. The screen stays mounted, so "Same patient" returns to the same row.
 */
export const PatientGate = ({ title, children }: Props) => {
  const isQuestionOpen = useAppSelector(selectIsPatientQuestionOpen);
  return (
    <View style={layoutStyles.fill}>
      <View
        aria-hidden={isQuestionOpen}
        collapsable={false}
        style={[layoutStyles.fill, isQuestionOpen && styles.hidden]}
      >
        {children}
      </View>
      {isQuestionOpen && (
        <View style={StyleSheet.absoluteFill}>
          <PatientQuestion title={title} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
