import { useState, type PropsWithChildren, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { wordsOf } from "../utils/words/wordsOf";
import AppText from "./AppText";
import Banner from "./Banner";
import ErrorState from "./ErrorState";
import PressArea from "./PressArea";
import PullToRefresh from "./PullToRefresh";
import Skeleton from "./Skeleton";
import Spinner from "./Spinner";

interface PagedListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  columns?: 1 | 2;
  /** The first load. Items that are already there stay up. */
  loading?: boolean;
  /** The items are not to be shown yet. Blanks keep their places, and so the reader's. */
  veiled?: boolean;
  /** The last load's failure: in place of an empty list, or else below the items. */
  error?: unknown;
  onRetry?: () => void;
  refreshing?: boolean;
  onRefresh?: () => void;
  hasMore?: boolean;
  onEndReached?: () => void;
  header?: ReactElement | null;
  empty: ReactElement | null;
  endLabel?: string;
  skeletonHeight?: number;
}

/** A virtualised list of cards, with its loading, empty, failed and finished states. */
export default function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  columns = 1,
  loading = false,
  veiled = false,
  error,
  onRetry,
  refreshing = false,
  onRefresh,
  hasMore = false,
  onEndReached,
  header,
  empty,
  endLabel,
  skeletonHeight,
}: PagedListProps<Item>) {
  // Drawing the last item, a few screens ahead, asks for more. FlatList's own `onEndReached` is
  // missed in a browser when a fling gets to the end before the rows do.
  const trigger = hasMore && !error ? items.at(-1) : undefined;

  function placeholder() {
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    return loading ? <Skeleton height={skeletonHeight} /> : empty;
  }

  function footer() {
    if (items.length === 0) return null;
    if (error) {
      const action = onRetry && { label: "Try again", onPress: onRetry };
      return <Banner tone="danger" message={wordsOf(error)} action={action} />;
    }
    if (hasMore) return <Spinner label="Loading more" />;
    return endLabel ? <EndLine label={endLabel} /> : null;
  }

  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columns}
      data={items}
      aria-busy={veiled}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View className={`px-1.5 pb-3 ${columns === 2 ? "w-1/2" : ""}`}>
          <Row veiled={veiled} guessedHeight={skeletonHeight}>
            <PressArea place={index}>{renderItem(item)}</PressArea>
          </Row>
          {item === trigger && <View onLayout={() => onEndReached?.()} />}
        </View>
      )}
      windowSize={7}
      contentContainerClassName="grow px-2.5 py-4"
      ListHeaderComponent={
        header ? <View className="px-1.5 pb-4">{header}</View> : undefined
      }
      ListEmptyComponent={<View className="grow px-1.5">{placeholder()}</View>}
      ListFooterComponent={<View className="px-1.5 pt-2">{footer()}</View>}
      refreshControl={
        onRefresh && (
          <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
        )
      }
    />
  );
}

interface RowProps extends PropsWithChildren {
  veiled: boolean;
  guessedHeight?: number;
}

function Row({ veiled, guessedHeight, children }: RowProps) {
  const [height, setHeight] = useState(guessedHeight);
  return (
    <View
      // A hidden tab lays its rows out at no height.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHeight(layout.height)
      }
    >
      {veiled ? (
        <View className="rounded-card bg-line/70" style={{ height }} />
      ) : (
        children
      )}
    </View>
  );
}

function EndLine({ label }: { label: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px flex-1 bg-line" />
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}
