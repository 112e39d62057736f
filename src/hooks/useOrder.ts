import { useState } from 'react';
import type { Contest } from '@/golf/contest';
import { ordersOf, type Order } from '@/presenters/results/standings';

/** Starts on the order that decides the round, and goes back to it if a change of format takes the choice away. */
export function useOrder(contest: Contest): [Order, (order: Order) => void] {
  const [chosen, choose] = useState<Order>();
  const orders = ordersOf(contest);
  return [(orders.find(({ value }) => value === chosen) ?? orders[0]).value, choose];
}
