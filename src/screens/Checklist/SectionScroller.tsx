import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import type { SectionKind } from '../../content/schema';
import { verifyPatient } from '../../shared/redux/episodes/patientThunks';
import { useAppDispatch } from '../../shared/redux/hooks';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { SectionTabs } from './SectionTabs';

/** A section counts as current once its top is this close to the top of the list. */
const SECTION_OFFSET_THRESHOLD = 48;

export interface SectionContent {
  kind: SectionKind;
  /** False while the section is deferred. */
  content: ReactNode;
}

/** One scrolling list, under tabs that jump to a section and follow the scroll. */
export const SectionScroller = ({
  sections,
}: {
  sections: SectionContent[];
}) => {
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef<number[]>([]);
  /** The section whose tab was pressed before its first layout. */
  const pendingIndexRef = useRef<number>(undefined);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const getOffset = (index: number): number =>
    heightsRef.current.slice(0, index).reduce((sum, height) => sum + height, 0);

  const scrollToOffset = (y: number) =>
    scrollViewRef.current?.scrollTo({ y, animated: false });

  const handleSectionLayout = (
    index: number,
    { y, height }: LayoutRectangle,
  ) => {
    // A screen that another one covers can report a height of 0.
    if (height > 0) {
      heightsRef.current[index] = height;
    }
    if (pendingIndexRef.current === index) {
      pendingIndexRef.current = undefined;
      scrollToOffset(y);
    }
  };

  const jumpToSection = (index: number) => {
    if (!dispatch(verifyPatient('touch'))) {
      return;
    }
    setCurrentIndex(index);
    const hasLayout = heightsRef.current[index] !== undefined;
    pendingIndexRef.current = hasLayout ? undefined : index;
    if (hasLayout) {
      scrollToOffset(getOffset(index));
    }
  };

  const followScroll = (scrollOffset: number) => {
    const passedSections = sections.filter(
      (_, index) => getOffset(index) <= scrollOffset + SECTION_OFFSET_THRESHOLD,
    );
    setCurrentIndex(Math.max(0, passedSections.length - 1));
  };

  return (
    <View style={layoutStyles.fill}>
      <SectionTabs
        kinds={sections.map(section => section.kind)}
        currentIndex={currentIndex}
        onSelect={jumpToSection}
      />
      <ScrollView
        ref={scrollViewRef}
        testID="checklist-sections"
        scrollEventThrottle={32}
        onScroll={event => followScroll(event.nativeEvent.contentOffset.y)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onTouchStart={() => dispatch(verifyPatient('touch'))}
      >
        {sections.map(
          ({ kind, content }, index) =>
            content && (
              <View
                key={kind}
                testID={`section-${kind}`}
                onLayout={event =>
                  handleSectionLayout(index, event.nativeEvent.layout)
                }
                style={[
                  layoutStyles.column,
                  // The last section fills the list, so that its heading can reach the top.
                  index === sections.length - 1 && [
                    styles.lastSection,
                    { minHeight: viewportHeight },
                  ],
                ]}
              >
                {content}
              </View>
            ),
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  lastSection: { paddingBottom: spacing.xxl },
});
