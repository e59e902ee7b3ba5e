import { createStyles } from '@/hooks/useTheme';

/** What the scrolling bodies of a screen share. The padding leaves room for shadows and the raised Scan tab. */
export const useBodyStyles = createStyles(({ space, column }) => ({
  frame: { ...column, flex: 1 },
  content: { paddingHorizontal: space.edge, paddingTop: space.xs, paddingBottom: space.xxl },
  grow: { flexGrow: 1 },
  stack: { ...column, flexGrow: 1, gap: space.md },
  gap: { height: space.md },
}));
