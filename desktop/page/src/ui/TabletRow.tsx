import type { ReactElement, ReactNode } from 'react';
import { IoTabletLandscapeOutline } from 'react-icons/io5';

interface TabletRowProps {
  name: string;
  description: ReactNode;
  badge?: ReactNode;
  isActive?: boolean;
  /** Controls, at the end of the row. They wrap below it in a narrow window. */
  children: ReactNode;
}

export function TabletRow({
  name,
  description,
  badge,
  isActive,
  children,
}: TabletRowProps): ReactElement {
  const tileClasses = isActive ? 'bg-accent/15 text-accent-light' : 'bg-control';
  return (
    <div className="flex flex-wrap items-center gap-x-4 gap-y-3">
      <div className="flex min-w-0 flex-1 basis-60 items-center gap-3">
        <span className={`grid size-12 shrink-0 place-items-center rounded-control ${tileClasses}`}>
          <IoTabletLandscapeOutline size={26} aria-hidden />
        </span>
        <div className="min-w-0">
          <div className="flex items-center gap-2.5">
            <h3 className="truncate text-headline font-semibold" title={name}>
              <bdi>{name}</bdi>
            </h3>
            {badge}
          </div>
          <p className="flex items-center gap-2 text-detail text-muted">{description}</p>
        </div>
      </div>
      <div className="ml-auto flex flex-wrap items-center justify-end gap-3">{children}</div>
    </div>
  );
}
