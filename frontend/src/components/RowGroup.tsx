import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Card } from './Card';
import { DottedRule } from './DottedRule';

/** A card with a dotted rule between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <DottedRule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
