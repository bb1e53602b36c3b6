import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

/** A field calls it with its outer view when it gains focus or changes height. */
export const RevealFieldContext = createContext<(field: View | null) => void>(
  () => {},
);

interface Props {
  /** Set while a submission is in flight, because it would not include a later edit. */
  isLocked: boolean;
  children: ReactNode;
}

/** The scrolling body of a form. It keeps the focused field and its error in view when the keyboard shrinks it. */
export const FormContent = ({ isLocked, children }: Props) => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_x, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const minimumOffset = top + fieldHeight + spacing.md - height;
      scrollRef.current?.scrollTo({
        y: Math.min(Math.max(offset, minimumOffset), top),
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(focusedFieldRef.current);
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[layoutStyles.column, isLocked && styles.locked]}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
