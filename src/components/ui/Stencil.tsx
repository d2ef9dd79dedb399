// An edit changes figures and seldom the views round them, and drawing those again would be most of its cost.
import { createContext, memo, use, useRef, type FunctionComponent, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

const Fillings = createContext<readonly ReactNode[]>([]);

/** Stands in a stencil for one of its fillings. */
export const Blank = ({ number }: { number: number }): ReactNode => use(Fillings)[number];

/** New fillings redraw only the blanks. The frame is drawn again when its own props change. */
export function stencil<Props extends object>(
  frame: FunctionComponent<Props>,
  isSame?: (before: Props, after: Props) => boolean,
) {
  const Frame: FunctionComponent<Props> = memo(frame, isSame);
  return function Stencil({ fillings, ...props }: Props & { fillings: readonly ReactNode[] }) {
    const kept = useRef(fillings);
    if (!shallowEqual(kept.current, fillings)) kept.current = fillings;
    return (
      <Fillings value={kept.current}>
        <Frame {...(props as Props)} />
      </Fillings>
    );
  };
}
