import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

const TONE_CLASSES = {
  warning: 'border-warning/30 bg-warning/[0.08] text-warning-light',
  danger: 'border-danger/30 bg-danger/[0.08] text-danger-light',
};

interface BannerProps {
  icon: IconType;
  tone?: keyof typeof TONE_CLASSES;
  title: string;
  message: string;
  /** A path or a technical error, in the monospaced font. */
  detail?: string | null;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  icon: Icon,
  tone = 'warning',
  title,
  message,
  detail,
  children,
}: BannerProps): ReactElement {
  return (
    <div
      role="alert"
      className={`flex flex-wrap items-center gap-x-4 gap-y-3 rounded-card border p-4 text-left ${TONE_CLASSES[tone]}`}
    >
      <div className="flex min-w-0 flex-1 basis-80 items-center gap-3">
        <Icon size={24} className="shrink-0" aria-hidden />
        <div className="min-w-0 [overflow-wrap:anywhere]">
          <p className="text-[15px] font-semibold text-primary">{title}</p>
          <p className="text-detail text-secondary">{message}</p>
          {detail && <p className="mt-1.5 font-mono text-label text-muted">{detail}</p>}
        </div>
      </div>
      {children && <div className="ml-auto flex items-center gap-2">{children}</div>}
    </div>
  );
}
