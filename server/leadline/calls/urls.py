from django.urls import path

from leadline.calls import views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/totals", views.CallTotalsView.as_view()),
    path("calls/<uuid:call_id>", views.CallDetailView.as_view()),
    path("calls/<uuid:call_id>/recording.mp3", views.RecordingView.as_view()),
]
