// An edit changes figures and seldom the views round them, and drawing those again would be most of its cost.
import { createContext, memo, use, type FunctionComponent, type ReactNode } from 'react';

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
    return (
      <Fillings value={fillings}>
        <Frame {...(props as Props)} />
      </Fillings>
    );
  };
}
