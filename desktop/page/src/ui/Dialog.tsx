import { type ReactElement, type ReactNode, useEffect, useId, useRef } from 'react';

interface DialogProps {
  title: string;
  message?: string;
  /** Drawn above the title, which it centres. */
  illustration?: ReactNode;
  /** The user pressed Escape. */
  onClose(): void;
  children: ReactNode;
}

/** A modal dialog, open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  illustration,
  onClose,
  children,
}: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onClose={(event) => event.target === event.currentTarget && onClose()}
      className="w-[480px] rounded-sheet border border-divider bg-surface p-7 text-primary shadow-2xl backdrop:bg-black/70 backdrop:backdrop-blur-sm"
    >
      <div className="flex flex-col gap-5">
        {illustration}
        <div className={`[overflow-wrap:anywhere] ${illustration ? 'text-center' : ''}`}>
          <h2 id={titleId} className="text-heading font-bold">
            {title}
          </h2>
          {message && <p className="mt-1 text-[15px] text-secondary">{message}</p>}
        </div>
        {children}
      </div>
    </dialog>
  );
}

/** A dialog's buttons, in one row of equal widths. */
export function DialogActions({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid auto-cols-fr grid-flow-col gap-3">{children}</div>;
}
