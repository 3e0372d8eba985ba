from django.urls import path

from leadline.organisations import views

urlpatterns = [
    path("organisations", views.OrganisationListView.as_view()),
    path("organisation", views.OrganisationView.as_view()),
    path("me", views.ProfileView.as_view()),
]
