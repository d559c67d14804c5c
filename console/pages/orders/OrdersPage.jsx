import { Route, Routes } from 'react-router';
import { ChangeOrder } from './ChangeOrder.jsx';
import { NewOrder } from './NewOrder.jsx';
import { OrderList } from './OrderList.jsx';
import { OrderView } from './OrderView.jsx';

export const Page = () => (
  <Routes>
    <Route index element={<OrderList />} />
    <Route path="new" element={<NewOrder />} />
    <Route path=":id" element={<OrderView />} />
    <Route path=":id/change" element={<ChangeOrder />} />
  </Routes>
);
