import { Component, createRef, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

const VISIBLE_ROW_COUNT = 30;

/**
 * react-native-web's FlatList ignores `maintainVisibleContentPosition`, and does not measure a row
 * again when it moves. This one does both.
 */
export default function AnchoredList({ ref, ...props }) {
  const componentRef = useRef(null);
  useImperativeHandle(ref, () => componentRef.current.listRef.current);
  return <PositionKeepingList ref={componentRef} {...props} />;
}

// Only a class can read the DOM just before a commit.
class PositionKeepingList extends Component {
  listRef = createRef();
  state = { anchorId: null, insertedRowCount: 0 };

  static getDerivedStateFromProps({ data, maintainVisibleContentPosition }, state) {
    if (!maintainVisibleContentPosition) return null;
    const { minIndexForVisible } = maintainVisibleContentPosition;
    const anchorId = data[minIndexForVisible]?.id;
    if (anchorId === state.anchorId) return null;
    const anchorIndex = data.findIndex(({ id }) => id === state.anchorId);
    return { anchorId, insertedRowCount: Math.max(0, anchorIndex - minIndexForVisible) };
  }

  getSnapshotBeforeUpdate({ data, maintainVisibleContentPosition }) {
    if (!maintainVisibleContentPosition || data === this.props.data) return null;
    const scrollNode = this.listRef.current.getScrollableNode();
    const row = [...scrollNode.querySelectorAll('[data-row-index]')].find(
      ({ dataset, offsetTop }) =>
        Number(dataset.rowIndex) >= maintainVisibleContentPosition.minIndexForVisible &&
        offsetTop >= scrollNode.scrollTop,
    );
    return row ? { row, viewportOffset: row.offsetTop - scrollNode.scrollTop } : null;
  }

  componentDidUpdate(previousProps, previousState, snapshot) {
    if (!snapshot?.row.isConnected) return;
    const scrollNode = this.listRef.current.getScrollableNode();
    scrollNode.scrollTop = snapshot.row.offsetTop - snapshot.viewportOffset;
  }

  // FlatList repeats `onStartReached` before it receives the scroll event of a `scrollTop` change.
  handleStartReached = () => {
    // react-native-web reports the end of a scroll from a timer, which outlives the list.
    if (!this.listRef.current) return;
    const { scrollTop, clientHeight } = this.listRef.current.getScrollableNode();
    if (scrollTop <= clientHeight * this.props.onStartReachedThreshold) this.props.onStartReached();
  };

  render() {
    const { maintainVisibleContentPosition, ...listProps } = this.props;
    const { insertedRowCount } = this.state;
    return (
      <FlatList
        ref={this.listRef}
        CellRendererComponent={MeasuredRow}
        // FlatList never unmounts these rows, so the visible ones stay after an insertion above.
        initialNumToRender={insertedRowCount ? insertedRowCount + VISIBLE_ROW_COUNT : undefined}
        {...listProps}
        onStartReached={this.handleStartReached}
      />
    );
  }
}

function MeasuredRow({ index, style, onLayout, children }) {
  const nodeRef = useRef(null);

  function reportLayout() {
    const node = nodeRef.current;
    // A screen below another has `display: none`, where every row would measure 0.
    if (!node?.offsetParent) return;
    const layout = { x: 0, y: node.offsetTop, width: node.offsetWidth, height: node.offsetHeight };
    onLayout({ nativeEvent: { layout } });
  }
  useLayoutEffect(reportLayout);

  return (
    <View ref={nodeRef} dataSet={{ rowIndex: index }} style={style} onLayout={reportLayout}>
      {children}
    </View>
  );
}
