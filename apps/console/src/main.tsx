import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter, Route, Routes } from 'react-router';
import { queryClient } from './api/query-client';
import { AuditLogPage } from './features/audit/audit-log-page';
import { CasePage } from './features/cases/case-page';
import { QueuePage } from './features/cases/queue-page';
import { MemberPage } from './features/members/member-page';
import { MemberSearchPage } from './features/members/member-search-page';
import { SignInLinkPage } from './features/session/sign-in-link-page';
import { StaffLayout } from './features/session/staff-layout';
import './styles/index.css';
import { NotFoundPage } from './ui/placeholders';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no #root element');

createRoot(rootElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/console" useTransitions={false}>
        <Routes>
          <Route path="sign-in" element={<SignInLinkPage />} />
          <Route element={<StaffLayout />}>
            <Route index element={<QueuePage />} />
            <Route path="cases/:id" element={<CasePage />} />
            <Route path="members" element={<MemberSearchPage />} />
            <Route path="members/:id" element={<MemberPage />} />
            <Route path="audit-log" element={<AuditLogPage />} />
            <Route path="*" element={<NotFoundPage />} />
          </Route>
        </Routes>
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
