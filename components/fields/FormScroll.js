// The scrolling part of a form. It keeps the field in use visible when the keyboard takes room.
import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

export const RevealContext = createContext(null);

export function FormScroll({ isReadOnly, contentContainerStyle, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const view = useRef({ offset: 0, height: 0, field: null });

  const reveal = useCallback((field = view.current.field) => {
    view.current.field = field;
    field?.current?.measureLayout(content.current, (_x, top, _width, height) => {
      const { offset, height: visible } = view.current;
      const y = Math.min(top, Math.max(offset, top + height - visible));
      if (visible > 0 && y !== offset) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      // A page with nothing to type can still be scrolled from a keyboard.
      tabIndex={isReadOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
