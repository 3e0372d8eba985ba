from django.urls import path

from dev.simulator import views

urlpatterns = [
    path("dev", views.show_simulator),
    path("dev/organisations", views.OrganisationListView.as_view()),
    path("dev/organisations/<uuid:organisation_id>/calls", views.CallListView.as_view()),
    path("dev/scenarios", views.ScenarioView.as_view()),
    path("dev/inbound-calls", views.InboundCallView.as_view()),
    path("dev/dials", views.DialListView.as_view()),
]
