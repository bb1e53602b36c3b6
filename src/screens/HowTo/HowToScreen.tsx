import { useRef } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { spacing } from '../../styles/spacing';
import { Contents } from './Contents';
import { TOPIC_GROUPS } from './topicGroups';
import { TopicSection } from './TopicSection';

const topics = TOPIC_GROUPS.flatMap(group => group.topics);

export const HowToScreen = () => {
  const scrollViewRef = useRef<ScrollView>(null);
  const listRef = useRef<View>(null);
  const sectionsRef = useRef<Record<string, View | null>>({});

  const scrollToOffset = (y: number) =>
    scrollViewRef.current?.scrollTo({ y, animated: false });

  const jumpToSection = (title: string) => {
    if (listRef.current) {
      sectionsRef.current[title]?.measureLayout(listRef.current, (_, y) => {
        scrollToOffset(y);
        AccessibilityInfo.announceForAccessibility(title);
      });
    }
  };

  const header = (
    <ScreenHeader title="How-To">
      <AppButton
        label="Contents"
        icon="format-list-bulleted"
        variant="text"
        onPress={() => scrollToOffset(0)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent ref={scrollViewRef}>
        <View ref={listRef} collapsable={false} style={styles.list}>
          <Contents groups={TOPIC_GROUPS} onSelect={jumpToSection} />
          {topics.map(topic => (
            <View
              key={topic.title}
              ref={section => {
                sectionsRef.current[topic.title] = section;
              }}
              collapsable={false}
              testID={`topic-${topic.title}`}
            >
              <TopicSection topic={topic} />
            </View>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
});
