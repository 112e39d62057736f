import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { Backdrop, type LayerProps } from './Backdrop';
import { DoubleTapShield } from './DoubleTapShield';
import { useIsCovered } from './openLayers';

/** In a browser a Modal is part of the page. Unlike Paper's Portal, it holds the keyboard's focus and heeds Escape. */
export function Layer({ label, ...backdrop }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} aria-hidden={useIsCovered()} onRequestClose={backdrop.onClose}>
      <Backdrop {...backdrop} />
      <DoubleTapShield />
    </Modal>
  );
}
