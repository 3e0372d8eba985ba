from django.urls import path

from leadline.meetings import views

urlpatterns = [
    path("meetings", views.MeetingListView.as_view()),
    path("meetings/days", views.MeetingDaysView.as_view()),
    path("meetings/slots", views.FreeSlotsView.as_view()),
    path("meetings/<uuid:meeting_id>", views.MeetingDetailView.as_view()),
    path("meetings/<uuid:meeting_id>/reschedule", views.RescheduleView.as_view()),
    path("meetings/<uuid:meeting_id>/cancel", views.CancellationView.as_view()),
]
