from django.urls import path

from leadline.leads.views import do_not_call, leads

urlpatterns = [
    path("leads", leads.LeadListView.as_view()),
    path("leads/counts", leads.LeadCountsView.as_view()),
    path("leads/<uuid:lead_id>", leads.LeadDetailView.as_view()),
    path("leads/<uuid:lead_id>/follow-up", leads.FollowUpView.as_view()),
    path("do-not-call", do_not_call.DoNotCallListView.as_view()),
    path("do-not-call/<uuid:entry_id>/lift", do_not_call.DoNotCallLiftView.as_view()),
]
