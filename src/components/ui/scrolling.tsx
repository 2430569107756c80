import type { ReactNode, Ref } from 'react';
import { FlatList, ScrollView, View, type FlatListProps } from 'react-native';

export function ScrollBody({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 px-4 pb-8 pt-3"
    >
      {children}
    </ScrollView>
  );
}

export function ListBody<Item>({ isSpaced, ...props }: FlatListProps<Item> & { isSpaced?: boolean }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={isSpaced ? 5 : 12}
      windowSize={7}
      contentContainerClassName={`grow px-4 pb-8 ${isSpaced ? 'gap-3 pt-3' : 'pt-1'}`}
      {...props}
    />
  );
}

/** Holds a screen's main action below its scrolling body and above the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  return <View className="gap-2 border-t border-line bg-background px-4 py-2.5">{children}</View>;
}
