import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';

/** The most that a reconnect announces. Where more were missed, the list is read again. */
const CATCH_UP_ROWS = 5;
const NO_PAGES = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/**
 * Keeps a paged list and its unread count current from its frames, and after a reconnect reads only what is new.
 * `announce(item)` is called once for each unread item that comes while the app runs. `summary` names the list's part
 * of the catch-up reply.
 */
export function createFeed({ api, queries, realtime }, { listRoute, readRoute, frame, summary, announce }) {
  const store = createStore(() => ({ unreadCount: 0 }));
  const queryKey = [listRoute, {}, 'pages'];
  const heard = new Set();
  /** Nothing up to this `seq` was missed. Null until the first catch-up. */
  let completeTo = null;
  let catchingUp = null;

  function editPages(edit) {
    const { status, fetchStatus, isInvalidated } = queries.client.getQueryState(queryKey) ?? {};
    queries.client.setQueryData(queryKey, (data = NO_PAGES) => ({ ...data, pages: edit(data.pages) }));
    // A read that is under way would undo the edit, and the edit must not make an old list pass for a current one.
    if (status !== 'success' || fetchStatus !== 'idle' || isInvalidated) queries.refresh([listRoute]);
  }

  const keep = (item) =>
    editPages(([first, ...older]) => {
      const isKept = [first, ...older].some(({ items }) => items.some(({ id }) => id === item.id));
      return [isKept ? first : { ...first, items: [item, ...first.items].sort((a, b) => b.seq - a.seq) }, ...older];
    });

  /** Gives whether the item was news. */
  function hear(item) {
    keep(item);
    if (item.read || heard.has(item.id)) return false;
    heard.add(item.id);
    announce(item);
    return true;
  }

  async function readMissed() {
    const attempt = { wasOvertaken: false, hasFailed: false };
    catchingUp = attempt;
    const page = await api[listRoute]({ query: { limit: CATCH_UP_ROWS, after: completeTo } }).catch(ignore);
    attempt.hasFailed = !page;
    if (!page || attempt !== catchingUp) return;

    [...page.items].reverse().forEach(hear);
    if (page.nextCursor) queries.refresh([listRoute]);
    completeTo = page.items[0]?.seq ?? completeTo;
    catchingUp = null;
    if (attempt.wasOvertaken) readMissed();
  }

  function takeSummary({ newestSeq, unreadCount }) {
    // What came before the app started is counted, but not announced.
    completeTo ??= newestSeq;
    store.setState({ unreadCount });
    if (newestSeq > completeTo) queries.refreshAfterMissedNews();
    if (newestSeq > completeTo || catchingUp?.wasOvertaken) readMissed();
    else catchingUp = null;
  }

  // Until the catch-up has answered, a frame proves nothing about what came before it.
  realtime.onCatchUp(() => (catchingUp = { wasOvertaken: false, hasFailed: false }));
  realtime.on(frame, (item) => {
    if (hear(item)) store.setState(({ unreadCount }) => ({ unreadCount: unreadCount + 1 }));
    if (!catchingUp) completeTo = Math.max(completeTo, item.seq);
    else if (catchingUp.hasFailed) readMissed();
    else catchingUp.wasOvertaken = true;
  });
  api.onReply(({ name, data }) => {
    if (name === 'catchUp') takeSummary(data[summary]);
    if (name === listRoute || name === readRoute) store.setState({ unreadCount: data.unreadCount });
  });

  return {
    store,
    /** For an item that came as a reply, whose frame may never come. */
    keep,

    /** Sends `body` to the read route, and then marks the items that it `covers`. */
    async markRead(body, covers) {
      await api[readRoute]({ body });
      const marked = (item) => (covers(item) ? { ...item, read: true } : item);
      editPages((pages) => pages.map((page) => ({ ...page, items: page.items.map(marked) })));
    },

    reset() {
      heard.clear();
      completeTo = catchingUp = null;
      store.setState(store.getInitialState());
    },
  };
}
